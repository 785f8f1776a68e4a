:root {
  color-scheme: light dark;
  --gradient: #b4eeea, #9ad8ff 17%, #ddf5f5 46%, #ecf2f5 75%;
  --surface: #ffffff;
  --field: #eef3f6;
  --text: #14202b;
  --text-muted: #55636f;
  --primary: #0066cc;
  --on-primary: #ffffff;
  --primary-soft: #e2f1ff;
  --danger: #c02637;
}

@media (prefers-color-scheme: dark) {
  :root {
    --gradient: #12666b, #0f4f7a 17%, #131b22 46%, #11171c 75%;
    --surface: #1f272e;
    --field: #2a343d;
    --text: #f2f6f9;
    --text-muted: #a3b1bd;
    --primary: #5cb8ff;
    --on-primary: #06213a;
    --primary-soft: #1b3850;
    --danger: #ff9aa2;
  }
}

* {
  box-sizing: border-box;
}

body {
  min-height: 100vh;
  margin: 0;
  padding: 48px 16px;
  background: linear-gradient(168deg, var(--gradient));
  color: var(--text);
  font: 1rem/1.5 Rubik, system-ui, sans-serif;
  overflow-wrap: anywhere;
}

header,
main {
  max-width: 30rem;
  margin: 0 auto;
}

header {
  padding: 0 4px 16px;
  font-size: 1.75rem;
  font-weight: 600;
}

main {
  padding: 24px;
  border-radius: 20px;
  background: var(--surface);
}

h1,
h2 {
  margin: 0;
  font-size: 1.375rem;
  font-weight: 600;
  line-height: 1.25;
}

h2 {
  margin-top: 28px;
  font-size: 1.0625rem;
}

p,
ul {
  margin: 12px 0 0;
}

ul {
  padding-left: 20px;
}

a {
  color: var(--primary);
}

label {
  display: block;
  margin: 20px 0 6px;
  color: var(--text-muted);
  font-size: 0.875rem;
}

input,
.button {
  display: block;
  width: 100%;
  min-height: 52px;
  padding: 14px 16px;
  border: 0;
  font: inherit;
}

input,
.code {
  border-radius: 14px;
  background: var(--field);
  color: var(--text);
}

.code {
  margin-top: 20px;
  padding: 14px;
  font-size: 1.75rem;
  font-weight: 600;
  letter-spacing: 0.15em;
  text-align: center;
  user-select: all;
}

.button {
  margin-top: 16px;
  border-radius: 16px;
  background: var(--primary-soft);
  color: var(--primary);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.8;
}

.primary {
  background: var(--primary);
  color: var(--on-primary);
}

.destructive {
  background: var(--danger);
  color: var(--on-primary);
}

.error {
  color: var(--danger);
  font-size: 0.875rem;
}

.footnote {
  margin-top: 20px;
  color: var(--text-muted);
  font-size: 0.875rem;
}
