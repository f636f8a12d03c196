<resources>
    <color name="brand">#0F766E</color>
    <color name="action">#0F766E</color>
    <color name="page">#F8FAFC</color>
</resources>
