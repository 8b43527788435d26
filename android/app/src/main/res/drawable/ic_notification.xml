<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M2,28 a18,18 0 1,0 36,0 a18,18 0 1,0 -36,0 z M16.5,18 a2,2 0 0,1 4,0 v4 H25 a2,2 0 0,1 0,4 h-4.5 v6.5 q0,3 3,3 h2 a2,2 0 0,1 0,4 h-2 q-7,0 -7,-7 V26 H13 a2,2 0 0,1 0,-4 h3.5 z" />
    <path
        android:pathData="M32,8 a20,20 0 0,1 8.5,9 M36,2.5 a27,27 0 0,1 10,10.5"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="2.6" />
</vector>
