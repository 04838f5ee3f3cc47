portrait_background_color: "#f3dfe6"
outline_path: M0 -122 C51 -122 83 -92 83 -40 83 -22 85 -8 85 14 85 40 78 67 68 84 59 100 38 116 24 124 16 128 10 130 0 130 -10 130 -16 128 -24 124 -38 116 -59 100 -68 84 -78 67 -85 40 -85 14 -85 -8 -83 -22 -83 -40 -83 -92 -51 -122 0 -122 Z
chin_y: 130
ear_x: 85
neck_half_width: 37
skin:
  color: "#c98f66"
  highlight_color: "#e3b088"
  shadow_color: "#a06646"
  line_color: "#5f3422"
  blush_color: "#c4614f"
  wrinkle_opacity: 0
eyes:
  iris_color: "#4a2a19"
  center_x: 38
  half_width: 18.5
  height: 13
  outer_corner_lift: 2
  lash_thickness: 3
  crease_height: 4
brows:
  color: "#241618"
  y: -26
  thickness: 6
  arch_height: 5
nose:
  base_y: 53
  half_width: 16
  bridge_half_width: 6
  tip_drop: 2.5
mouth:
  upper_lip_color: "#93473f"
  lower_lip_color: "#b3605a"
  y: 80
  half_width: 27
  upper_lip_height: 7.5
  lower_lip_height: 11
