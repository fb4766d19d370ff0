.camera,
.camera > * {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

.camera canvas {
  object-fit: contain;
  scale: 0.6;
}

.camera[data-source='webcam'] canvas {
  object-fit: cover;
  scale: 1;
}
