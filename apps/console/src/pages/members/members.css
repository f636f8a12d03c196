.member-photos {
  display: grid;
  grid-template-columns: repeat(6, 1fr);
  gap: 8px;
  img {
    display: block;
    width: 100%;
    aspect-ratio: 1;
    border-radius: 12px;
    object-fit: cover;
  }
}

.member-video {
  max-height: 240px;
}
