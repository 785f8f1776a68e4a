<resources>
    <color name="background">#11171C</color>
    <color name="primary">#5CB8FF</color>
</resources>
