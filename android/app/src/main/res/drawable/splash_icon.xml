<?xml version="1.0" encoding="utf-8"?>
<!-- The splash screen masks the outer third of its icon. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/logo"
    android:inset="27%" />
