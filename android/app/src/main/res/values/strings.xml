<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name" translatable="false">Wristpoint</string>
    <string name="share_channel_name">Live sharing</string>
    <string name="widget_name">Latest results</string>
    <string name="widget_description">Your last three results at a glance.</string>
</resources>
