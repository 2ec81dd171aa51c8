<resources>
    <color name="brand">#0B6B66</color>
</resources>
