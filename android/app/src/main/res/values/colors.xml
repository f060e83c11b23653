<resources>
    <color name="brand">#00786F</color>
    <color name="accent">#00786F</color>
    <color name="background">#FFFFFF</color>
</resources>
