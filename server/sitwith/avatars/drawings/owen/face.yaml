portrait_background_color: "#e9e8d6"
outline_path: M0 -122 C50 -122 81 -92 81 -40 81 -22 83 -8 83 14 83 40 80 76 72 94 65 110 43 126 29 134 21 139 12 141 0 141 -12 141 -21 139 -29 134 -43 126 -65 110 -72 94 -80 76 -83 40 -83 14 -83 -8 -81 -22 -81 -40 -81 -92 -50 -122 0 -122 Z
chin_y: 141
ear_x: 83
neck_half_width: 45
skin:
  color: "#dfaa88"
  highlight_color: "#f3cba9"
  shadow_color: "#b97f61"
  line_color: "#774631"
  blush_color: "#d0665a"
  wrinkle_opacity: 0.85
eyes:
  iris_color: "#6f7f86"
  center_x: 37
  half_width: 17
  height: 10.5
  outer_corner_lift: -1
  lash_thickness: 1.3
  crease_height: 2.6
brows:
  color: "#5d5044"
  y: -22
  thickness: 8
  arch_height: 2
nose:
  base_y: 59
  half_width: 17
  bridge_half_width: 6.5
  tip_drop: 4
mouth:
  upper_lip_color: "#a5675e"
  lower_lip_color: "#bf7e73"
  y: 91
  half_width: 26
  upper_lip_height: 4.2
  lower_lip_height: 8
