<?xml version="1.0" encoding="utf-8"?>
<!-- The insets keep the logo inside the 66 dp safe zone of the 108 dp layers. -->
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/background" />
    <foreground>
        <inset
            android:drawable="@drawable/logo"
            android:inset="23%" />
    </foreground>
    <monochrome>
        <inset
            android:drawable="@drawable/logo_monochrome"
            android:inset="23%" />
    </monochrome>
</adaptive-icon>
