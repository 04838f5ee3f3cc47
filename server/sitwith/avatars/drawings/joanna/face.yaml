portrait_background_color: "#e8e2ef"
outline_path: M0 -122 C50 -122 80 -92 80 -40 80 -22 83 -8 83 14 83 40 78 69 68 86 59 102 36 118 22 126 14 131 9 133 0 133 -9 133 -14 131 -22 126 -36 118 -59 102 -68 86 -78 69 -83 40 -83 14 -83 -8 -80 -22 -80 -40 -80 -92 -50 -122 0 -122 Z
chin_y: 133
ear_x: 83
neck_half_width: 35
skin:
  color: "#f2cdb4"
  highlight_color: "#fee6d4"
  shadow_color: "#d5a38a"
  line_color: "#8f5a46"
  blush_color: "#e58c80"
  wrinkle_opacity: 0.45
eyes:
  iris_color: "#66805a"
  center_x: 37.5
  half_width: 18
  height: 12
  outer_corner_lift: 1.5
  lash_thickness: 2.6
  crease_height: 4.5
brows:
  color: "#7d4527"
  y: -26
  thickness: 5
  arch_height: 5.2
nose:
  base_y: 55
  half_width: 14
  bridge_half_width: 5
  tip_drop: 2.8
mouth:
  upper_lip_color: "#a8545a"
  lower_lip_color: "#c46f72"
  y: 84
  half_width: 27
  upper_lip_height: 5.8
  lower_lip_height: 9
