<resources>
    <string name="app_name">Tallywell</string>
    <string name="health_rationale_title">How Tallywell uses your health data</string>
    <string name="health_rationale_body">Tallywell reads steps, wheelchair pushes, sleep, mindful minutes, and running and cycling workouts, so that they count toward your challenges.\n\nIt uploads only the kinds and dates of challenges that you have joined, and never a route or a location.\n\nColleagues see your alias, avatar, team and challenge totals, never your entries. Team leaders and HR also see team sums by date. Your data is not sold or used for advertising.</string>
    <string name="health_rationale_action">Read the privacy notice</string>
</resources>
