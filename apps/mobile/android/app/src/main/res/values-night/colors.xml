<resources>
    <color name="action">#2DD4BF</color>
    <color name="page">#0B1220</color>
</resources>
