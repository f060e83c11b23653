<resources>
    <string name="app_name">Rowcall</string>
</resources>
