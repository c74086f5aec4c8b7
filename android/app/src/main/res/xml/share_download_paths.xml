<!-- Overrides the resource of this name in react-native-share, to expose nothing but the cache
     directory, where a clip is copied for export. -->
<paths>
    <cache-path name="exports" path="." />
</paths>
