.ad-picture {
  display: block;
  width: 100%;
  aspect-ratio: 3;
  border-radius: 8px;
  object-fit: cover;
}

td .ad-picture {
  width: 144px;
}
