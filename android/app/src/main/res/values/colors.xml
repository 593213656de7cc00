<!-- As in src/theme/palette.ts. -->
<resources>
    <color name="blue">#1976d2</color>
    <color name="page">#f5f5f5</color>
</resources>
