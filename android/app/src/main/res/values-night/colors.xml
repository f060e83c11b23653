<resources>
    <color name="accent">#3CCFC2</color>
    <color name="background">#1B1F1F</color>
</resources>
