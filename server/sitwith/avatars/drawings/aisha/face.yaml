portrait_background_color: "#f5e8d3"
outline_path: M0 -122 C50 -122 80 -92 80 -40 80 -22 82 -8 82 14 82 40 74 67 64 84 55 100 35 118 21 126 13 131 9 133 0 133 -9 133 -13 131 -21 126 -35 118 -55 100 -64 84 -74 67 -82 40 -82 14 -82 -8 -80 -22 -80 -40 -80 -92 -50 -122 0 -122 Z
chin_y: 133
ear_x: 82
neck_half_width: 36
skin:
  color: "#96603f"
  highlight_color: "#bb845b"
  shadow_color: "#6e4129"
  line_color: "#3b2013"
  blush_color: "#a8503a"
  wrinkle_opacity: 0.08
eyes:
  iris_color: "#33190e"
  center_x: 38
  half_width: 19
  height: 13
  outer_corner_lift: 2
  lash_thickness: 3
  crease_height: 4.5
brows:
  color: "#1f1412"
  y: -28
  thickness: 5
  arch_height: 6
nose:
  base_y: 54
  half_width: 16
  bridge_half_width: 5.5
  tip_drop: 2.5
mouth:
  upper_lip_color: "#63302f"
  lower_lip_color: "#8f4846"
  y: 82
  half_width: 27
  upper_lip_height: 8.5
  lower_lip_height: 12
