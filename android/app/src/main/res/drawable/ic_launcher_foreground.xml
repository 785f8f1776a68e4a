<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M40.5,39v30M49.5,39v30M58.5,39v30M67.5,39v30"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="5" />
    <path
        android:pathData="M33,62L75,46"
        android:strokeColor="#FFD166"
        android:strokeLineCap="round"
        android:strokeWidth="5" />
</vector>
