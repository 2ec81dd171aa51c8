<paths>
    <files-path name="pictures" path="pictures/" />
</paths>
