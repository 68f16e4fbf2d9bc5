<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta http-equiv="Content-Security-Policy" content="{{policy}}" />
    <meta name="viewport" content="width=device-width, initial-scale=1, user-scalable=no" />
    <title>Map</title>
    <!-- {{style}} -->
  </head>
  <body>
    <div id="map"></div>
    <div id="legend" class="caption obstacle"></div>
    <div id="scale" class="caption obstacle"></div>
    <div id="controls" class="obstacle"></div>
    <!-- {{data}} -->
    <!-- {{script}} -->
  </body>
</html>
