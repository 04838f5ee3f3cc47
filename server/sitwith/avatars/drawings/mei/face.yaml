portrait_background_color: "#c9e0df"
outline_path: M0 -122 C51 -122 83 -92 83 -40 83 -22 87 -8 87 14 87 40 81 63 70 80 60 95 35 112 21 120 13 124 9 126 0 126 -9 126 -13 124 -21 120 -35 112 -60 95 -70 80 -81 63 -87 40 -87 14 -87 -8 -83 -22 -83 -40 -83 -92 -51 -122 0 -122 Z
chin_y: 126
ear_x: 87
neck_half_width: 35
skin:
  color: "#ecc2a4"
  highlight_color: "#fbdec8"
  shadow_color: "#cc9a7c"
  line_color: "#80513a"
  blush_color: "#e58672"
  wrinkle_opacity: 0
eyes:
  iris_color: "#33201a"
  center_x: 39
  half_width: 18
  height: 11.2
  outer_corner_lift: 2.2
  lash_thickness: 2.8
  crease_height: 1.6
brows:
  color: "#2a2226"
  y: -27
  thickness: 5.6
  arch_height: 3
nose:
  base_y: 51
  half_width: 15.5
  bridge_half_width: 5
  tip_drop: 1.2
mouth:
  upper_lip_color: "#bb6a64"
  lower_lip_color: "#d6857c"
  y: 79
  half_width: 24.5
  upper_lip_height: 7
  lower_lip_height: 10
