portrait_background_color: "#e3e4f3"
outline_path: M0 -122 C50 -122 80 -92 80 -40 80 -22 81 -8 81 14 81 40 75 70 66 88 58 104 37 122 23 130 15 134 9 136 0 136 -9 136 -15 134 -23 130 -37 122 -58 104 -66 88 -75 70 -81 40 -81 14 -81 -8 -80 -22 -80 -40 -80 -92 -50 -122 0 -122 Z
chin_y: 136
ear_x: 81
neck_half_width: 41
skin:
  color: "#f0c8a8"
  highlight_color: "#fde3cb"
  shadow_color: "#d29f80"
  line_color: "#8c573f"
  blush_color: "#e58a78"
  wrinkle_opacity: 0
eyes:
  iris_color: "#6c8468"
  center_x: 37
  half_width: 17.5
  height: 12
  outer_corner_lift: 0.5
  lash_thickness: 1.4
  crease_height: 3.5
brows:
  color: "#654526"
  y: -23
  thickness: 6.8
  arch_height: 2.5
nose:
  base_y: 55
  half_width: 15
  bridge_half_width: 5.5
  tip_drop: 2
mouth:
  upper_lip_color: "#bd7a6f"
  lower_lip_color: "#d6948a"
  y: 86
  half_width: 26
  upper_lip_height: 5.5
  lower_lip_height: 9.5
