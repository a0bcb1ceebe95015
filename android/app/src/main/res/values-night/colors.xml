<resources>
    <color name="launch_background">#123F78</color>
    <color name="primary">#8AB9F5</color>
    <color name="window_background">#0F141C</color>
</resources>
