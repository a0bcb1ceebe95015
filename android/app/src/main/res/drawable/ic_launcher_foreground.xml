<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.58"
        android:scaleY="0.58"
        android:translateX="26.16"
        android:translateY="25">
        <path
            android:fillColor="#FFC857"
            android:pathData="M27,47 a21,21 0 1,1 42,0 c-9,0 -16,3 -21,8 c-5,-5 -12,-8 -21,-8 z" />
        <path
            android:pathData="M48,10 v8 M22,20 l5,6 M74,20 l-5,6"
            android:strokeWidth="4"
            android:strokeColor="#FFC857"
            android:strokeLineCap="round" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M10,54 c14,-5 27,-2 36,7 v24 c-9,-8 -22,-11 -36,-7 z M86,54 c-14,-5 -27,-2 -36,7 v24 c9,-8 22,-11 36,-7 z" />
    </group>
</vector>
