<resources>
    <color name="ic_launcher_background">#0B7A5B</color>
</resources>
