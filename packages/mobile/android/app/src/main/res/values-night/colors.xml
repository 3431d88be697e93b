<!-- These equal the colours of the same names in src/theme/colors.ts. -->
<resources>
    <color name="background">#0E1110</color>
    <color name="accent">#3DD6A3</color>
</resources>
