portrait_background_color: "#f8e1d5"
outline_path: M0 -122 C51 -122 83 -92 83 -40 83 -22 88 -8 88 14 88 40 81 67 70 84 60 99 38 114 24 122 16 127 10 129 0 129 -10 129 -16 127 -24 122 -38 114 -60 99 -70 84 -81 67 -88 40 -88 14 -88 -8 -83 -22 -83 -40 -83 -92 -51 -122 0 -122 Z
chin_y: 129
ear_x: 88
neck_half_width: 38
skin:
  color: "#7c4a30"
  highlight_color: "#a56f4b"
  shadow_color: "#57301e"
  line_color: "#2b160d"
  blush_color: "#a0412f"
  wrinkle_opacity: 0.05
eyes:
  iris_color: "#2e180d"
  center_x: 40
  half_width: 19
  height: 13
  outer_corner_lift: 2.5
  lash_thickness: 3.2
  crease_height: 4.5
brows:
  color: "#170e0e"
  y: -28
  thickness: 5.4
  arch_height: 6.5
nose:
  base_y: 51
  half_width: 19.5
  bridge_half_width: 7
  tip_drop: 1.2
mouth:
  upper_lip_color: "#6e2c33"
  lower_lip_color: "#9a444a"
  y: 82
  half_width: 29
  upper_lip_height: 9.5
  lower_lip_height: 13
