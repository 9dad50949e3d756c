<!-- The values are those of darkPalette in src/theme/palettes.ts. -->
<resources>
  <color name="canvas">#0F172A</color>
  <color name="accent_text">#818CF8</color>
  <color name="launch_background">@color/canvas</color>
  <color name="launch_mark">@color/accent_text</color>
</resources>
