<!-- The values of src/theme/palette.ts. -->
<resources>
    <color name="blush">#FFF5F8</color>
    <color name="pink_bright">#CC3A78</color>
    <color name="pink_ink">#B83269</color>
</resources>
