<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ mail.subject }}</title>
</head>
{# Mail clients drop style sheets, so every style is inline. -#}
<body style="margin:0;padding:32px 16px;background:#ECF2F5;color:#14202B;font:16px/1.5 Rubik,system-ui,Helvetica,Arial,sans-serif">
  <table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width:100%;max-width:480px">
    <tr>
      <td style="padding:20px 28px;border-radius:20px 20px 0 0;background:#9AD8FF;background-image:linear-gradient(110deg,#B4EEEA,#9AD8FF);font-size:20px;font-weight:600">Tallywell</td>
    </tr>
    <tr>
      <td style="padding:28px;border-radius:0 0 20px 20px;background:#FFFFFF;overflow-wrap:anywhere">
        <h1 style="margin:0;font-size:24px;line-height:1.25;font-weight:600">{{ mail.subject }}</h1>
        {%- for paragraph in mail.paragraphs %}
        <p style="margin:16px 0 0">{{ paragraph }}</p>
        {%- endfor %}
        {%- if let Some(code) = mail.code %}
        <p style="margin:20px 0 0;padding:14px;border-radius:14px;background:#EEF3F6;font-size:32px;font-weight:600;letter-spacing:6px;text-align:center">{{ code }}</p>
        {%- endif %}
        {%- if let Some(button) = mail.button %}
        <a href="{{ button.url }}" style="display:block;margin-top:20px;padding:14px;border-radius:16px;background:#0066CC;color:#FFFFFF;font-weight:600;text-align:center;text-decoration:none">{{ button.label }}</a>
        {%- endif %}
        {%- if let Some(footnote) = mail.footnote %}
        <p style="margin:20px 0 0;color:#55636F;font-size:14px">{{ footnote }}</p>
        {%- endif %}
      </td>
    </tr>
    {%- if let Some(url) = mail.unsubscribe_url %}
    <tr>
      <td style="padding:16px;font-size:14px;text-align:center"><a href="{{ url }}" style="color:#55636F">Unsubscribe</a></td>
    </tr>
    {%- endif %}
  </table>
</body>
</html>
