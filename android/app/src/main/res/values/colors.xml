<resources>
  <color name="accent">#FFB020</color>
  <color name="background">#0B0C0E</color>
</resources>
