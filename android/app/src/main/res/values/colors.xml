<resources>
    <color name="accent">#FFB800</color>
    <color name="launch_background">#0F172A</color>
</resources>
