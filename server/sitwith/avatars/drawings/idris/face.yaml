portrait_background_color: "#f1e6d6"
outline_path: M0 -122 C51 -122 82 -92 82 -40 82 -22 84 -8 84 14 84 40 79 72 70 90 62 106 40 124 26 132 18 136 11 138 0 138 -11 138 -18 136 -26 132 -40 124 -62 106 -70 90 -79 72 -84 40 -84 14 -84 -8 -82 -22 -82 -40 -82 -92 -51 -122 0 -122 Z
chin_y: 138
ear_x: 84
neck_half_width: 44
skin:
  color: "#b57d55"
  highlight_color: "#d6a074"
  shadow_color: "#8b5839"
  line_color: "#4b2a19"
  blush_color: "#b95c44"
  wrinkle_opacity: 0.12
eyes:
  iris_color: "#4a2c16"
  center_x: 38.5
  half_width: 18.5
  height: 12
  outer_corner_lift: 0.5
  lash_thickness: 2
  crease_height: 4.5
brows:
  color: "#1d1413"
  y: -25
  thickness: 7.4
  arch_height: 4
nose:
  base_y: 55
  half_width: 18.5
  bridge_half_width: 6.5
  tip_drop: 2.5
mouth:
  upper_lip_color: "#7e463c"
  lower_lip_color: "#a8665a"
  y: 87
  half_width: 28
  upper_lip_height: 7.5
  lower_lip_height: 11
