<?xml version="1.0" encoding="utf-8"?>
<!-- The logo as an alpha mask, for the themed launcher icon and the status bar. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <path
        android:name="strap"
        android:fillColor="#FFFFFF"
        android:pathData="M35,3h26a4,4 0,0 1,4 3l2.9,14.4a34,34 0,0 0,-39.8 0L31,6a4,4 0,0 1,4 -3zM35,93h26a4,4 0,0 0,4 -3l2.9,-14.4a34,34 0,0 1,-39.8 0L31,90a4,4 0,0 0,4 3z" />
    <path
        android:name="crown"
        android:fillColor="#FFFFFF"
        android:pathData="M81,44a3,3 0,0 1,6 0v8a3,3 0,0 1,-6 0z" />
    <group
        android:pivotX="48"
        android:pivotY="48"
        android:rotation="32">
        <path
            android:name="ball"
            android:pathData="M20.5,48a27.5,27.5 0,1 0,55 0a27.5,27.5 0,1 0,-55 0zM28.5,29c13,9.5 13,28.5 0,38M67.5,29c-13,9.5 -13,28.5 0,38"
            android:strokeWidth="5"
            android:strokeColor="#FFFFFF" />
    </group>
</vector>
