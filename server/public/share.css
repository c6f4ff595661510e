/* The pages of a shared product, creator or video. */

ul {
  padding: 0;
  list-style: none;
}

strong {
  font-weight: 600;
}

.avatar,
.product-image,
.thumbnail {
  flex: none;
  width: 100%;
}

.avatar {
  width: 44px;
  aspect-ratio: 1;
  border-radius: 50%;
  object-fit: cover;
}

.product-image {
  aspect-ratio: 4 / 5;
  border-radius: 20px;
  background: var(--photo-background);
  object-fit: contain;
}

.thumbnail {
  aspect-ratio: 16 / 9;
  border-radius: 20px;
  object-fit: cover;
}

.placeholder {
  display: grid;
  place-items: center;
  background: var(--surface-variant);
  color: var(--text-secondary);
}

.placeholder .icon {
  width: 40%;
  max-width: 64px;
  height: 40%;
}

.hero {
  display: grid;
  align-items: center;
  gap: 20px 56px;
}

.hero > .product-image {
  justify-self: center;
  max-width: 440px;
}

@media (min-width: 720px) {
  .hero {
    grid-template-columns: 4fr 5fr;
  }
}

.hero-body {
  display: grid;
  gap: 16px;
}

.hero .price-row {
  margin-top: 8px;
  font-size: 1.3125rem;
}

.video-title {
  font-size: clamp(1.3125rem, 3vw, 2rem);
}

.profile {
  max-width: 440px;
  margin: 0 auto;
  text-align: center;
}

.profile .avatar {
  width: 112px;
  margin: 0 auto;
  border: 4px solid var(--surface);
}

.brand {
  color: var(--text-secondary);
  font-size: 0.6875rem;
  font-weight: 700;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.price-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 8px;
}

.caution {
  color: var(--sponsored);
  font-size: 0.8125rem;
}

.badge {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 4px;
  padding: 4px 10px;
  border-radius: 999px;
  font-size: 0.75rem;
  font-weight: 600;
}

.badge-organic {
  background: var(--organic-container);
  color: var(--organic);
}

.badge-sponsored {
  background: var(--sponsored-container);
  color: var(--sponsored);
}

.badge-category {
  background: var(--surface-variant);
  color: var(--text-secondary);
  text-transform: capitalize;
}

.statistics {
  display: flex;
  padding: 12px 0;
}

.statistics li {
  display: grid;
  flex: auto;
  place-content: center;
  padding: 0 8px;
  color: var(--text-secondary);
  font-size: 0.75rem;
  text-align: center;
}

.statistics li + li {
  border-left: 1px solid var(--border);
}

.statistics strong {
  color: var(--text-primary);
  font: 600 1.3125rem/1.3 var(--title-font);
}

.statistics .score {
  color: var(--primary);
}

.app-links {
  text-align: center;
}

.app-links .button {
  margin-bottom: 8px;
}

.store-links a {
  display: inline-block;
  padding: 12px 8px;
  font-weight: 600;
}

.card-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(340px, 100%), 1fr));
  gap: 12px;
}

.product-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(200px, 40%), 1fr));
  gap: 24px 12px;
}

.product-grid .product-image {
  margin-bottom: 8px;
}

.stack {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 2px;
  color: inherit;
  text-decoration: none;
}

.byline {
  display: flex;
  align-items: center;
  gap: 12px;
  color: inherit;
  text-decoration: none;
}

.byline .thumbnail {
  width: 88px;
  border-radius: 12px;
}

a:hover strong:not(.price) {
  color: var(--primary);
}

.product-row {
  padding: 12px 16px 12px 12px;
}

.product-row .product-image {
  width: 64px;
  border-radius: 12px;
}

.mention-card {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 16px;
}

.mention-card blockquote {
  flex: 1;
  font: 500 1rem/1.375 var(--title-font);
}

.mention-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.timestamp {
  display: flex;
  flex: none;
  align-items: center;
  gap: 4px;
  color: var(--primary);
  font-size: 0.8125rem;
  font-weight: 600;
}
