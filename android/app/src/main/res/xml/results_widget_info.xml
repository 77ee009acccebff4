<?xml version="1.0" encoding="utf-8"?>
<!-- The app redraws the widget after each change, so it has no periodic update. -->
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
    android:description="@string/widget_description"
    android:initialLayout="@layout/results_widget_loading"
    android:minWidth="250dp"
    android:minHeight="110dp"
    android:previewImage="@drawable/results_widget_preview"
    android:resizeMode="horizontal|vertical"
    android:targetCellWidth="4"
    android:targetCellHeight="2"
    android:updatePeriodMillis="0"
    android:widgetCategory="home_screen" />
