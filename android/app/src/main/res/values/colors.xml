<?xml version="1.0" encoding="utf-8"?>
<!-- The same values as in src/theme/colors.ts. -->
<resources>
    <color name="background">#000000</color>
    <color name="surface">#0E0E10</color>
    <color name="accent">#C91D24</color>
    <color name="accent_text">#FF5B57</color>
</resources>
