<resources>
    <color name="background">#F8FAFD</color>
    <color name="primary">#1A73E8</color>
</resources>
