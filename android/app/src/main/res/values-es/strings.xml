<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="share_channel_name">Marcador compartido</string>
    <string name="widget_name">Últimos resultados</string>
    <string name="widget_description">Tus tres últimos resultados de un vistazo.</string>
</resources>
