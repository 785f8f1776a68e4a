<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="315"
        android:endColor="#0050C8"
        android:startColor="#17B9CF" />
</shape>
