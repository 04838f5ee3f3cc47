portrait_background_color: "#e2ebdd"
outline_path: M0 -122 C51 -122 83 -92 83 -40 83 -22 85 -8 85 14 85 40 81 72 72 90 63 106 42 116 28 124 20 128 12 130 0 130 -12 130 -20 128 -28 124 -42 116 -63 106 -72 90 -81 72 -85 40 -85 14 -85 -8 -83 -22 -83 -40 -83 -92 -51 -122 0 -122 Z
chin_y: 130
ear_x: 85
neck_half_width: 39
skin:
  color: "#efc5ab"
  highlight_color: "#fde2cf"
  shadow_color: "#d19c84"
  line_color: "#8f5a48"
  blush_color: "#e2857c"
  wrinkle_opacity: 1
eyes:
  iris_color: "#648ba0"
  center_x: 38
  half_width: 17
  height: 12
  outer_corner_lift: 0
  lash_thickness: 1.8
  crease_height: 4
brows:
  color: "#786d6c"
  y: -29
  thickness: 4.6
  arch_height: 5
nose:
  base_y: 54
  half_width: 16
  bridge_half_width: 6
  tip_drop: 2
mouth:
  upper_lip_color: "#b76a6c"
  lower_lip_color: "#cf8583"
  y: 83
  half_width: 26
  upper_lip_height: 5
  lower_lip_height: 8
