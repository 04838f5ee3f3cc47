portrait_background_color: "#e0ebe6"
outline_path: M0 -122 C53 -122 86 -92 86 -40 86 -22 88 -8 88 14 88 40 86 76 77 94 69 110 46 122 32 130 24 135 14 137 0 137 -14 137 -24 135 -32 130 -46 122 -69 110 -77 94 -86 76 -88 40 -88 14 -88 -8 -86 -22 -86 -40 -86 -92 -53 -122 0 -122 Z
chin_y: 137
ear_x: 88
neck_half_width: 52
skin:
  color: "#e9b999"
  highlight_color: "#fad9be"
  shadow_color: "#c58f6f"
  line_color: "#7f4d37"
  blush_color: "#dc7d6c"
  wrinkle_opacity: 0.45
eyes:
  iris_color: "#5d8794"
  center_x: 39
  half_width: 17.5
  height: 11
  outer_corner_lift: 0.5
  lash_thickness: 1.4
  crease_height: 2.6
brows:
  color: "#3a2922"
  y: -22
  thickness: 8
  arch_height: 2.5
nose:
  base_y: 55
  half_width: 17.5
  bridge_half_width: 7.5
  tip_drop: 2.5
mouth:
  upper_lip_color: "#ad6f64"
  lower_lip_color: "#c6877b"
  y: 87
  half_width: 28
  upper_lip_height: 4.8
  lower_lip_height: 8.5
