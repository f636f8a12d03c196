<resources>
    <string name="app_name">Tendnest</string>
</resources>
