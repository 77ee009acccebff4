<?xml version="1.0" encoding="utf-8"?>
<!-- Converted from src/assets/logo.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <path
        android:fillColor="#C91D24"
        android:pathData="M35,3h26a4,4 0,0 1,4 3l4,20H27l4,-20a4,4 0,0 1,4 -3zM35,93h26a4,4 0,0 0,4 -3l4,-20H27l4,20a4,4 0,0 0,4 3z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M81,44a3,3 0,0 1,6 0v8a3,3 0,0 1,-6 0z" />
    <path
        android:fillColor="#C0E048"
        android:pathData="M18,48a30,30 0,1 0,60 0a30,30 0,1 0,-60 0z" />
    <group
        android:pivotX="48"
        android:pivotY="48"
        android:rotation="32">
        <path
            android:pathData="M27,28c15,9 15,31 0,40M69,28c-15,9 -15,31 0,40"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="4" />
    </group>
    <path
        android:pathData="M16.5,48a31.5,31.5 0,1 0,63 0a31.5,31.5 0,1 0,-63 0z"
        android:strokeColor="#000000"
        android:strokeWidth="5" />
</vector>
