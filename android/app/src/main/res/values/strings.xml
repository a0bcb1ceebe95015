<resources>
    <string name="app_name">Dawnleaf</string>
    <string name="daily_channel_name">Daily tips</string>
    <string name="share_target_label">Save as tip</string>
</resources>
