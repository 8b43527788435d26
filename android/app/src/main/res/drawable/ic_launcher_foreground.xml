<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:translateX="31.5"
        android:translateY="28.5">
        <path
            android:fillColor="#F5C451"
            android:pathData="M2,28 a18,18 0 1,0 36,0 a18,18 0 1,0 -36,0 z" />
        <path
            android:pathData="M18.5,18 v14.5 q0,5 5,5 h2 M13,24 h12"
            android:strokeColor="#172E6E"
            android:strokeLineCap="round"
            android:strokeWidth="4" />
        <path
            android:pathData="M32,8 a20,20 0 0,1 8.5,9 M36,2.5 a27,27 0 0,1 10,10.5"
            android:strokeColor="#F5C451"
            android:strokeLineCap="round"
            android:strokeWidth="2.6" />
    </group>
</vector>
