<resources>
    <color name="launch_background">#1565C0</color>
    <color name="primary">#1565C0</color>
    <color name="window_background">#F4F6FA</color>
</resources>
