<!-- These equal the colours of the same names in src/theme/colors.ts. -->
<resources>
    <color name="background">#F6F7F6</color>
    <color name="accent">#0B7A5B</color>
</resources>
