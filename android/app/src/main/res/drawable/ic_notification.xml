<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group
        android:scaleX="1.1"
        android:scaleY="1.1"
        android:translateX="-4.8"
        android:translateY="-3">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M27,47 a21,21 0 1,1 42,0 c-9,0 -16,3 -21,8 c-5,-5 -12,-8 -21,-8 z" />
        <path
            android:pathData="M48,10 v8 M22,20 l5,6 M74,20 l-5,6"
            android:strokeWidth="6"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M10,54 c14,-5 27,-2 36,7 v24 c-9,-8 -22,-11 -36,-7 z M86,54 c-14,-5 -27,-2 -36,7 v24 c9,-8 22,-11 36,-7 z" />
    </group>
</vector>
