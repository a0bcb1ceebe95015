<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="270"
        android:endColor="#1565C0"
        android:startColor="#0D3C7A" />
</shape>
