<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="315" android:startColor="#172E6E" android:endColor="#254AB0" />
</shape>
