<!-- The values are those of lightPalette in src/theme/palettes.ts. -->
<resources>
  <color name="canvas">#F8FAFC</color>
  <color name="accent">#4F46E5</color>
  <color name="accent_text">#4F46E5</color>
  <color name="on_accent">#FFFFFF</color>
  <color name="launch_background">@color/accent</color>
  <color name="launch_mark">@color/on_accent</color>
</resources>
