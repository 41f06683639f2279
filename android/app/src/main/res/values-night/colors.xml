<resources>
  <color name="window_background">#1E1E1E</color>
</resources>
