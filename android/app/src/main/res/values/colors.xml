<resources>
    <color name="background">#ECF2F5</color>
    <color name="primary">#0066CC</color>
</resources>
