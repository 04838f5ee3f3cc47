portrait_background_color: "#dfe7f0"
outline_path: M0 -122 C55 -122 88 -92 88 -40 88 -22 92 -8 92 14 92 40 90 76 81 94 73 110 48 124 34 132 26 136 14 138 0 138 -14 138 -26 136 -34 132 -48 124 -73 110 -81 94 -90 76 -92 40 -92 14 -92 -8 -88 -22 -88 -40 -88 -92 -55 -122 0 -122 Z
chin_y: 138
ear_x: 92
neck_half_width: 55
skin:
  color: "#e8b598"
  highlight_color: "#f9d6bd"
  shadow_color: "#c58b70"
  line_color: "#85503c"
  blush_color: "#d9706a"
  wrinkle_opacity: 0.9
eyes:
  iris_color: "#5f7f96"
  center_x: 40
  half_width: 17
  height: 11
  outer_corner_lift: -0.5
  lash_thickness: 1.3
  crease_height: 3
brows:
  color: "#6a615c"
  y: -24
  thickness: 8
  arch_height: 2.5
nose:
  base_y: 57
  half_width: 20
  bridge_half_width: 7.5
  tip_drop: 3
mouth:
  upper_lip_color: "#ad6d66"
  lower_lip_color: "#c5837a"
  y: 89
  half_width: 29
  upper_lip_height: 4.2
  lower_lip_height: 7.5
