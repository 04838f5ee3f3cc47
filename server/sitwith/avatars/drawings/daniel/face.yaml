portrait_background_color: "#dbe8ec"
outline_path: M0 -122 C54 -122 87 -92 87 -40 87 -22 89 -8 89 14 89 40 87 72 78 90 70 106 46 124 32 132 24 136 14 138 0 138 -14 138 -24 136 -32 132 -46 124 -70 106 -78 90 -87 72 -89 40 -89 14 -89 -8 -87 -22 -87 -40 -87 -92 -54 -122 0 -122 Z
chin_y: 138
ear_x: 89
neck_half_width: 49
skin:
  color: "#855335"
  highlight_color: "#ab7650"
  shadow_color: "#5f3722"
  line_color: "#2f1a10"
  blush_color: "#94452f"
  wrinkle_opacity: 0.45
eyes:
  iris_color: "#35200f"
  center_x: 40
  half_width: 18.5
  height: 12
  outer_corner_lift: 1
  lash_thickness: 1.6
  crease_height: 4
brows:
  color: "#17100f"
  y: -25
  thickness: 7.5
  arch_height: 3.5
nose:
  base_y: 53
  half_width: 21.5
  bridge_half_width: 8
  tip_drop: 1.5
mouth:
  upper_lip_color: "#7d463a"
  lower_lip_color: "#a36555"
  y: 86
  half_width: 30
  upper_lip_height: 9
  lower_lip_height: 12
