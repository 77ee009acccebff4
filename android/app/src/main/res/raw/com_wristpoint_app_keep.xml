<?xml version="1.0" encoding="utf-8"?>
<!-- Google Play services reads this array by name. Metro generates its own raw/keep.xml, so this file has another name. -->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@array/android_wear_capabilities" />
